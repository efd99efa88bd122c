"""A household's data as a ZIP archive."""
