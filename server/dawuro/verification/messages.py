from datetime import timedelta
from enum import StrEnum, auto

from dawuro.messaging.content import CODE_LIFETIME, MessageContent


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    VERIFY_PHONE = auto()
    VERIFY_EMAIL = auto()
    RESET_PASSWORD = auto()
    DELETE_ACCOUNT = auto()


ACTION_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "sign in",
    CodePurpose.VERIFY_PHONE: "verify your number",
    CodePurpose.VERIFY_EMAIL: "verify your email",
    CodePurpose.RESET_PASSWORD: "reset your password",
    CodePurpose.DELETE_ACCOUNT: "delete your account",
}


def build_code_message(purpose: CodePurpose, code: str) -> MessageContent:
    action = ACTION_BY_PURPOSE[purpose]
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    warning = f"It works for {lifetime_minutes} minutes. Do not share it with anyone."
    return MessageContent(
        subject=f"Your Dawuro code to {action}",
        heading=action.capitalize(),
        code=code,
        paragraphs=[
            f"Enter this code to {action}. {warning}",
            "If you did not ask for it, you can ignore this message.",
        ],
        short_text=f"{code} is your Dawuro code to {action}. {warning}",
    )
