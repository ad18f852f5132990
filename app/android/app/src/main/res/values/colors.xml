<resources>
  <color name="splashscreen_background">#F2F3F7</color>
  <color name="iconBackground">#0B5CD5</color>
  <color name="colorPrimary">#023c69</color>
  <color name="notification_icon_color">#0B5CD5</color>
</resources>