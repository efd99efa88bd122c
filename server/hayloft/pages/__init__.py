"""HTML pages that open in a browser: shared parts and the links into the app."""
