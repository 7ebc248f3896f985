<resources>
  <!-- Colours the native menus, dialogs, text handles, and both designs of the date picker. -->
  <style name="AppTheme" parent="Theme.Material3.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/background</item>
    <item name="android:colorBackground">@color/background</item>
    <item name="android:colorBackgroundFloating">@color/card</item>
    <item name="colorBackgroundFloating">@color/card</item>
    <item name="colorAccent">@color/accentText</item>
    <item name="colorPrimary">@color/accentText</item>
    <item name="colorOnPrimary">@color/background</item>
    <item name="colorPrimaryContainer">@color/accentSoft</item>
    <item name="colorOnPrimaryContainer">@color/text</item>
    <item name="colorSecondary">@color/accentText</item>
    <item name="colorTertiaryContainer">@color/accentSoft</item>
    <item name="colorOnTertiaryContainer">@color/text</item>
    <item name="colorSurface">@color/card</item>
    <item name="colorSurfaceContainer">@color/card</item>
    <item name="colorSurfaceContainerHigh">@color/card</item>
    <item name="colorSurfaceContainerHighest">@color/field</item>
    <item name="colorOnSurface">@color/text</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="windowSplashScreenBackground">@color/background</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
    <item name="postSplashScreenTheme">@style/AppTheme</item>
  </style>
</resources>
