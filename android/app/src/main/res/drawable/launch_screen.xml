<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/accent" />
    <item android:width="240dp" android:height="240dp" android:drawable="@drawable/kymo_trace" android:gravity="center" />
</layer-list>
