<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- Merged into a release build when EXPO_PUBLIC_FOREGROUND_SERVICE is "false". -->
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_SPECIAL_USE" tools:node="remove" />

  <application>
    <service android:name="app.notifee.core.ForegroundService" tools:node="remove" />
  </application>
</manifest>
