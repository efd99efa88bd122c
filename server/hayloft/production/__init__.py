"""Production entry points and their settings."""
