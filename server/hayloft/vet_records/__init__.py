"""Records of vet visits."""
