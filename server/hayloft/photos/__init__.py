"""Photo history."""
