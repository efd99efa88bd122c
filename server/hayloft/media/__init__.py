"""Photos, scans and profile pictures."""
