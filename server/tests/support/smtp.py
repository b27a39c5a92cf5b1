import json
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path


@dataclass
class SmtpServer:
    process: subprocess.Popen
    environment: dict

    def read_delivery(self):
        return json.loads(self.process.stdout.readline())


@contextmanager
def run_smtp_server(security, directory):
    """Run npm's smtp-server on loopback with a new self-signed certificate."""
    key_path, certificate_path = directory / "key.pem", directory / "certificate.pem"
    openssl_command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost "
        "-addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(
        [*openssl_command.split(), "-keyout", key_path, "-out", certificate_path],
        check=True,
        capture_output=True,
    )
    script_path = Path(__file__).with_name("smtp_server.cjs")
    command = ["node", script_path, security, key_path, certificate_path]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            environment = {
                "SMTP_PORT": process.stdout.readline().strip(),
                "SMTP_SECURITY": "tls" if security == "tls" else "starttls",
                "SMTP_USERNAME": "kitted",
                "SMTP_PASSWORD": "smtp-password",
                "SMTP_CA_FILE": str(certificate_path),
            }
            yield SmtpServer(process, environment)
        finally:
            process.terminate()
