"""A TLS server on the loopback interface that stands in for APNs, FCM and Google's OAuth."""

import json
import ssl
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


@dataclass
class PushRequest:
    headers: dict
    """Includes the pseudo-header `:path`."""
    body: bytes = b""

    @property
    def json(self):
        return json.loads(self.body)


@dataclass
class PushReply:
    status: int = 200
    body: dict | None = None
    headers: dict = field(default_factory=dict)


class PushServer(ThreadingTCPServer):
    """HTTP/2 requests take the next of `replies`, or 200. HTTP/1.1 serves only OAuth tokens."""

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, authority):
        super().__init__(("127.0.0.1", 0), _ConnectionHandler)
        self.url = f"https://127.0.0.1:{self.server_address[1]}"
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self.tls_context.set_alpn_protocols(["h2", "http/1.1"])
        authority.issue_cert("127.0.0.1").configure_cert(self.tls_context)
        self.requests = []
        self.replies = []
        self.token_requests = []
        self.token_status = 200
        self.connection_count = 0


class _ConnectionHandler(BaseRequestHandler):
    def handle(self):
        context = self.server.tls_context
        with suppress(OSError), context.wrap_socket(self.request, server_side=True) as stream:
            if stream.selected_alpn_protocol() == "h2":
                self.server.connection_count += 1
                self.serve_http2(stream)
            else:
                _TokenHandler(stream, self.client_address, self.server)

    def serve_http2(self, stream):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests = {}
        while data := stream.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    requests[event.stream_id] = PushRequest(dict(event.headers))
                elif isinstance(event, DataReceived):
                    requests[event.stream_id].body += event.data
                    connection.acknowledge_received_data(len(event.data), event.stream_id)
                elif isinstance(event, StreamEnded):
                    self.server.requests.append(requests.pop(event.stream_id))
                    self.send_reply(connection, event.stream_id)
            stream.sendall(connection.data_to_send())

    def send_reply(self, connection, stream_id):
        reply = self.server.replies.pop(0) if self.server.replies else PushReply()
        if reply == "silence":
            return
        if reply == "goaway":
            connection.close_connection(last_stream_id=stream_id)
            return
        connection.send_headers(stream_id, [(":status", str(reply.status)), *reply.headers.items()])
        body = b"" if reply.body is None else json.dumps(reply.body).encode()
        connection.send_data(stream_id, body, end_stream=True)


class _TokenHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        requests = self.server.token_requests
        requests.append(self.rfile.read(int(self.headers["Content-Length"])).decode())
        token = {"access_token": f"access-{len(requests)}", "expires_in": 3600}
        is_granted = self.server.token_status == 200
        body = json.dumps(token if is_granted else {"error": "invalid_grant"}).encode()
        self.send_response_only(self.server.token_status)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def start_push_server(authority):
    with PushServer(authority) as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
