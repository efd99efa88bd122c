<?xml version="1.0" encoding="utf-8"?>
<!-- Tokens of constants/colors.ts. scripts/check-prebuild.ts compares the values. -->
<resources>
  <color name="widget_surface">#FFFDF8</color>
  <color name="widget_on_surface">#1F2A2C</color>
  <color name="widget_on_surface_variant">#526062</color>
  <color name="widget_primary">#1C6763</color>
  <color name="widget_warning">#77500C</color>
  <color name="widget_error">#AE2E1A</color>
</resources>
