<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_description">The next three things your rabbits need.</string>
  <string name="widget_initial_message">Open Hayloft to see what’s due.</string>
</resources>
