from hashlib import sha256
from pathlib import Path


class FakeMailer:
    """Prints each code, and keeps an email's latest one in a file that every worker can read."""

    def __init__(self, state_directory: Path) -> None:
        self._state_directory = state_directory

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self._get_path(email).write_text(code)
        print(f"Sign-in code for {email}: {code}", flush=True)

    def get_latest_code(self, email: str) -> str | None:
        path = self._get_path(email)
        return path.read_text() if path.exists() else None

    def _get_path(self, email: str) -> Path:
        return self._state_directory / sha256(email.encode()).hexdigest()
