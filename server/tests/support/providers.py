from dataclasses import dataclass, field
from urllib.parse import parse_qsl

import httpx

from dev.provider_stand_in import ProviderStandIn


@dataclass
class RecordingProviders(ProviderStandIn):
    """Records requests, and answers those to a URL in `overrides` with its response or error."""

    requests: list = field(default_factory=list)
    overrides: dict = field(default_factory=dict)

    def handle_request(self, request):
        self.requests.append(request)
        override = self.overrides.get(str(request.url))
        if isinstance(override, Exception):
            raise override
        return override or super().handle_request(request)

    def make_unreachable(self, url):
        self.overrides[url] = httpx.ConnectError("Connection refused")

    def get_forms_sent_to(self, url):
        return [dict(parse_qsl(sent.content.decode())) for sent in self.requests if sent.url == url]
