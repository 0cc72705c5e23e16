"""The Evenday server: accounts, sync and exercise content."""

from apiflask import APIFlask

from evenday.account.routes import account_blueprint
from evenday.auth.routes import auth_blueprint
from evenday.config import Settings, build_flask_config
from evenday.database import init_database
from evenday.errors import format_http_error
from evenday.exercises.cli import exercises_cli
from evenday.exercises.routes import exercises_blueprint
from evenday.extensions import init_extensions
from evenday.health.routes import health_blueprint
from evenday.json_provider import ApiJsonProvider
from evenday.middleware import init_middleware
from evenday.openapi import init_openapi
from evenday.sync.routes import sync_blueprint
from evenday.sync.sockets import register_socket_handlers


def create_app(settings: Settings | None = None) -> APIFlask:
    """Build the application from `settings`, or from the environment if it is None."""
    settings = settings or Settings()
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    app = APIFlask(
        __name__,
        title="Evenday API",
        version="1.0.0",
        instance_path=str(settings.data_directory),
        docs_path=None,
        spec_path=None,
    )
    app.config.update(build_flask_config(settings))
    app.json = ApiJsonProvider(app)
    app.error_processor(format_http_error)

    init_database(app)
    init_extensions(app)
    init_middleware(app, settings)
    init_openapi(app)

    app.register_blueprint(account_blueprint)
    app.register_blueprint(auth_blueprint)
    app.register_blueprint(exercises_blueprint)
    app.register_blueprint(health_blueprint)
    app.register_blueprint(sync_blueprint)
    register_socket_handlers()
    app.cli.add_command(exercises_cli)
    return app
