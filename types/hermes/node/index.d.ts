// Shadows @types/node in tsconfig.json. The declarations of @exodus/bytes reference it, which
// would let Buffer and TextDecoder type-check in code that runs on Hermes.
export {};
