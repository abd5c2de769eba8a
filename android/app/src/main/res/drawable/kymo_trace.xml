<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.68" android:scaleY="0.68">
        <path
            android:pathData="M18,58h8c7,0 6,-30 13,-30s7,52 15,52s7,-36 14,-36s5,14 13,14h3"
            android:strokeColor="#10201D" android:strokeWidth="7"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path
            android:pathData="M79.5,58a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0"
            android:fillColor="#FFFFFF" android:strokeColor="#10201D" android:strokeWidth="4" />
    </group>
</vector>
