from flask.json.provider import DefaultJSONProvider


class ApiJsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers a ValueError from the parser with status 400.
            raise ValueError("JSON nesting exceeds the recursion limit") from error
