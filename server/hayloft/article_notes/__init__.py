"""Each user's private notes on the care articles."""
