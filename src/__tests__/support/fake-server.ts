import { AxiosError } from "axios";
import { ApiError } from "@/domain/api-error";

/**
 * Answers the app's requests from a table such as `{ "GET /heaters": { items: [] } }`.
 * A reply is a body, an ApiError, or a function of the request that returns either.
 * A request without a row gets no answer, as if the server were unreachable.
 */
export class FakeServer {
  requests = [];
  socketHandlers = null;

  constructor(readonly replies) {}

  listBodies(route) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  httpAdapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = { route, query: config.params, body: config.data && JSON.parse(config.data) };
    this.requests.push(request);
    if (!(route in this.replies)) throw new AxiosError(`No reply for ${route}`);
    const row = this.replies[route];
    const data = typeof row === "function" ? await row(request) : row;
    if (data instanceof ApiError) {
      const body = { code: data.code, message: data.message, fields: data.fields };
      throw new AxiosError(data.message, undefined, config, undefined, { data: body });
    }
    return { data, status: 200, statusText: "OK", headers: {}, config };
  };

  openSocket = (_url, handlers) => {
    this.socketHandlers = handlers;
    return () => {
      this.socketHandlers = null;
    };
  };
}
