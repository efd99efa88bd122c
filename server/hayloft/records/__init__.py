"""The create, update and delete rules that all record collections share."""
