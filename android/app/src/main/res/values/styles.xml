<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/navy</item>
        <item name="colorPrimaryDark">@color/navy</item>
        <item name="android:windowBackground">@color/background</item>

        <!-- Alerts, the date dialog and the text cursor. -->
        <item name="colorAccent">@color/action</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="android:colorBackgroundFloating">@color/card</item>

        <!-- Our fields draw their own outline. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>

        <!-- Some makers would recolour our own dark theme. -->
        <item name="android:forceDarkAllowed">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:navigationBarColor">@color/navy</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
    </style>
</resources>
