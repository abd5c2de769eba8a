<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/accent" />
    <foreground android:drawable="@drawable/kymo_trace" />
    <monochrome android:drawable="@drawable/kymo_trace" />
</adaptive-icon>
