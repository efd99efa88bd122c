"""Roles, removal, leaving and time-limited access."""
