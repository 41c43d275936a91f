@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-slate-50 text-slate-900 antialiased;
  }
}

.ant-form-item-label {
  @apply font-medium;
}

.ant-form-item-extra {
  @apply pt-1.5 !text-[13px];
}

.ant-form-item-explain-error {
  @apply pb-2 pt-0.5 text-[13px];
}
