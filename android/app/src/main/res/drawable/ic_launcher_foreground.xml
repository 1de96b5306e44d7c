<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="156"
    android:viewportHeight="156">
    <group android:translateX="42" android:translateY="42">
        <path
            android:pathData="M36 56V6M30 56C30 40 27 26 19 16M42 56C42 40 45 26 53 16M23 56C21 46 15 39 6 34M49 56C51 46 57 39 66 34M10 65H31M41 65H62"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
