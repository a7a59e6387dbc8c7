// `npm run stress` sets TRUETAKE_STRESS, for the full counts and sizes.
export const IS_STRESS_RUN = Boolean(process.env.TRUETAKE_STRESS)
