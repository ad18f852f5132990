<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
  <font app:font="@font/be_vietnam_pro_400regular" app:fontStyle="normal" app:fontWeight="400"/>
  <font app:font="@font/be_vietnam_pro_500medium" app:fontStyle="normal" app:fontWeight="500"/>
  <font app:font="@font/be_vietnam_pro_600semi_bold" app:fontStyle="normal" app:fontWeight="600"/>
</font-family>