import type { components } from "@/infrastructure/api/schema";

export type Schemas = components["schemas"];

export type BathState = Schemas["BathState"];
export type Capability = Schemas["Capability"];
export type Command = Schemas["CommandResponse"];
export type CommandRequest = Schemas["CommandRequest"];
export type ErrorCode = Schemas["ErrorCode"];
export type Heater = Schemas["HeaterResponse"];
export type HeaterRules = Schemas["HeaterRules"];
export type HeaterStatus = Schemas["StatusResponse"];
export type Language = Schemas["Language"];
export type Permission = Schemas["Permission"];
export type Session = Schemas["SessionResponse"];
export type User = Schemas["UserResponse"];
