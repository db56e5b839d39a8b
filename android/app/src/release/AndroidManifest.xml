<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- notifee asks for it. Without it, the app can't open a connection at all. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
