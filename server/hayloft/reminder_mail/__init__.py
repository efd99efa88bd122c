"""Mail about unanswered medication and upcoming checkups."""
