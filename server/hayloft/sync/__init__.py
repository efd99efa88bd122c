"""The incremental download of a household's changes."""
