<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.9375"
        android:scaleY="0.9375"
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="M18.4 30A14.5 14.5 0 1 1 45.6 30M11 41q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0M11 51q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0"
            android:strokeColor="#04222A"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#04222A"
            android:pathData="M26 25a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z" />
    </group>
</vector>
