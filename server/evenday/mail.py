"""Flask-Mail with a timeout and certificate verification, both of which its Connection lacks."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        timeout = current_app.config["MAIL_TIMEOUT_SECONDS"]
        host = (
            smtplib.SMTP_SSL(server, port, timeout=timeout, context=ssl.create_default_context())
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=timeout)
        )
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class VerifiedMail(Mail):
    def connect(self) -> Connection:
        return VerifiedConnection(current_app.extensions["mail"])
