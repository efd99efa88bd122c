"""A household's vets."""
