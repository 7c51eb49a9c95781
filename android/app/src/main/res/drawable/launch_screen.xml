<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/app_background" />
  <item>
    <bitmap android:filter="false" android:gravity="center" android:src="@drawable/splashscreen_logo" />
  </item>
</layer-list>
