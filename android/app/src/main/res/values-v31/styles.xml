<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/accent</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/kymo_trace</item>
    </style>
</resources>
