<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.4375"
        android:scaleY="0.4375"
        android:translateX="-2"
        android:translateY="-2">
        <path
            android:pathData="M18.4 30A14.5 14.5 0 1 1 45.6 30M11 41q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0M11 51q5.25-5 10.5 0t10.5 0t10.5 0t10.5 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26 25a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z" />
    </group>
</vector>
