<resources>
  <color name="splashscreen_background">#0D0F13</color>
</resources>