import axios, { type AxiosAdapter, isAxiosError } from "axios";
import { ApiError } from "@/domain/api-error";
import type { Schemas } from "@/domain/api-types";
import type { paths } from "@/infrastructure/api/schema";

const REQUEST_TIMEOUT_MS = 15_000;

type Method = "get" | "post" | "put" | "patch" | "delete";
type Json<Body> = { content: { "application/json": Body } };

type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type RequestOptions = { timeoutMs?: number };

type RequestOf<Operation> = RequestOptions &
  (Operation extends { parameters: infer Params } ? Params : never) &
  (Operation extends { requestBody?: never }
    ? { body?: never }
    : { body: Operation extends { requestBody?: Json<infer Body> } ? Body : never });

type ReplyOf<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : undefined;

type Call<M extends Method> = <P extends PathOf<M>>(
  path: P,
  ...request: object extends RequestOf<paths[P][M]>
    ? [RequestOf<paths[P][M]>?]
    : [RequestOf<paths[P][M]>]
) => Promise<ReplyOf<paths[P][M]>>;

/** Paths, parameters, bodies and replies are typed by the OpenAPI file. Rejects with `ApiError`. */
export type ApiClient = { [M in Method]: Call<M> };

type UntypedRequest = RequestOptions & {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
};

type ApiClientOptions = {
  baseUrl: string;
  getToken(): string | null;
  onUnauthorized(rejectedToken: string | null): void;
  adapter?: AxiosAdapter;
};

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
  });

  async function sendRequest(
    method: Method,
    template: string,
    request: UntypedRequest = {},
  ): Promise<unknown> {
    const token = options.getToken();
    try {
      const response = await http.request({
        method,
        url: template.replace(/\{(\w+)\}/g, (_, name) =>
          encodeURIComponent(request.path?.[name] ?? ""),
        ),
        params: request.query,
        data: request.body,
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      return response.data;
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.code === "unauthorized") options.onUnauthorized(token);
      throw error;
    }
  }

  const bindMethod = <M extends Method>(method: M): Call<M> =>
    sendRequest.bind(null, method) as Call<M>;

  return {
    get: bindMethod("get"),
    post: bindMethod("post"),
    put: bindMethod("put"),
    patch: bindMethod("patch"),
    delete: bindMethod("delete"),
  };
}

function convertToApiError(cause: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas["ErrorResponse"]>>(cause)) throw cause;
  const body = cause.response?.data;
  // A reply without a code comes from a proxy or a captive portal, not from the server.
  return new ApiError(
    body?.code ?? "unreachable",
    body?.message ?? cause.message,
    body?.fields ?? {},
  );
}
