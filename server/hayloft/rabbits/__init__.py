"""Rabbit profiles."""
