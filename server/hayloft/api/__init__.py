"""Building blocks shared by every JSON route."""
