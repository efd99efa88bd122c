"""Records that close an urgent alert."""
