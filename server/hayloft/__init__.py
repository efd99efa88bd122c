"""The Hayloft server."""
