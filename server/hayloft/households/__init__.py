"""Households, and the access checks of every household route."""
