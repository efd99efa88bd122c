"""Outgoing mail: content, the transactional outbox and SMTP delivery."""
