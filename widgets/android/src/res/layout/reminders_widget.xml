<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:orientation="vertical"
  android:padding="12dp">

  <TextView
    android:id="@+id/widget_heading"
    style="@style/WidgetText"
    android:text="@string/app_name"
    android:textColor="@color/widget_primary"
    android:textStyle="bold" />

  <LinearLayout
    android:id="@+id/widget_rows"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical" />

  <TextView
    android:id="@+id/widget_message"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center"
    android:text="@string/widget_initial_message"
    android:textColor="@color/widget_on_surface_variant"
    android:textSize="14sp" />
</LinearLayout>
