"""Mail about the account itself."""

from hayloft.accounts.link_tokens import create_link_token
from hayloft.accounts.models import User
from hayloft.mail.content import Action, MailContent
from hayloft.pages.urls import build_public_url


def build_verification_mail(user: User) -> MailContent:
    """Omits the display name, because anyone can register with another person's address."""
    token = create_link_token("email-verification", user)
    return MailContent(
        subject="Confirm your email for Hayloft",
        heading="Welcome to Hayloft",
        introduction=(
            "Confirm your email so we can tell you when someone logs an urgent sign, "
            "a dose hasn’t been recorded or a checkup is coming up."
        ),
        action=Action(
            "Confirm email", build_public_url("verification.show_verification_form", token=token)
        ),
        note="The link works for 7 days. You can use Hayloft in the meantime.",
        footer="If you didn’t create a Hayloft account, you can ignore this email.",
    )


def build_password_reset_mail(user: User) -> MailContent:
    token = create_link_token("password-reset", user)
    url = build_public_url("password_reset.show_password_form", token=token)
    return MailContent(
        subject="Reset your Hayloft password",
        heading="Reset your password",
        introduction="Choose a new password and you’ll be back with your rabbits in a moment.",
        action=Action("Set a new password", url),
        note="The link works once, and for one hour.",
        footer="If you didn’t ask for this, ignore this email. Your password stays the same.",
    )


def build_account_deleted_mail() -> MailContent:
    return MailContent(
        subject="Your Hayloft account has been deleted",
        heading="Your account is deleted",
        introduction=(
            "We’ve erased your sign-in details, your article notes and any household where you "
            "were the only member. Thank you for caring for your rabbits with Hayloft."
        ),
        note=(
            "Entries that you added to a shared household stay in its rabbits’ history, "
            "shown as “Former member.”"
        ),
    )
