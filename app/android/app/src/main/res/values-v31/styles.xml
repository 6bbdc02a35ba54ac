<resources>
    <!-- Android 12 draws the launcher icon on this colour itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
    </style>
</resources>
