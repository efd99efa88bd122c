"""Reminders, their events and their recurrence rules."""
