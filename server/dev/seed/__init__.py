"""The sample household."""
