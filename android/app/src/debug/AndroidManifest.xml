<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- Loads JavaScript from Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
