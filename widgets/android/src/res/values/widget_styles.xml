<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="WidgetText">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
    <item name="android:textSize">14sp</item>
  </style>

  <style name="WidgetText.DueLabel">
    <item name="android:textSize">12sp</item>
    <item name="android:visibility">gone</item>
  </style>
</resources>
