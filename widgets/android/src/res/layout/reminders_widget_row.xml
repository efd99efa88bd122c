<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:orientation="vertical"
  android:paddingTop="7dp">

  <TextView
    android:id="@+id/widget_row_title"
    style="@style/WidgetText"
    android:textColor="@color/widget_on_surface" />

  <TextView
    android:id="@+id/widget_row_upcoming"
    style="@style/WidgetText.DueLabel"
    android:textColor="@color/widget_on_surface_variant" />

  <TextView
    android:id="@+id/widget_row_late"
    style="@style/WidgetText.DueLabel"
    android:textColor="@color/widget_warning" />

  <TextView
    android:id="@+id/widget_row_overdue"
    style="@style/WidgetText.DueLabel"
    android:textColor="@color/widget_error" />
</LinearLayout>
