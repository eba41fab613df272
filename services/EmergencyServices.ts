export type EmergencyServices = Record<never, never>;
