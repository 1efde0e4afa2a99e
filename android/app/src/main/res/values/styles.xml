<resources>
    <!-- Android draws the launch screen from the background, and from Android 12 puts the icon on it. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
