"""Single-use invite codes."""
