<?xml version="1.0" encoding="utf-8"?>
<!-- Tokens of constants/colors.ts. scripts/check-prebuild.ts compares the values. -->
<resources>
  <color name="widget_surface">#2D393B</color>
  <color name="widget_on_surface">#EFE4D6</color>
  <color name="widget_on_surface_variant">#ADBBBC</color>
  <color name="widget_primary">#7FC7C3</color>
  <color name="widget_warning">#EBC27E</color>
  <color name="widget_error">#FF9B8C</color>
</resources>
