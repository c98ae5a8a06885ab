export const stylesheet = `
*{box-sizing:border-box;margin:0}
html{color-scheme:only light;background:#F5EFE0}
body{min-height:100vh;color:#1C1C1E;font:14px/1.45 Inter,system-ui,sans-serif;font-variant-numeric:tabular-nums;overflow-wrap:anywhere;
background:radial-gradient(circle at 100% 0,#FFD50022 170px,transparent 171px),linear-gradient(#FDFBF5,#F5EFE0)}
main{max-width:1040px;margin:auto;padding:24px 20px 40px;display:grid;grid-template-columns:minmax(0,1fr);gap:16px}
header,nav,.heading{display:flex;flex-wrap:wrap;gap:8px 12px;align-items:center;justify-content:space-between}
.heading{flex-wrap:nowrap}
h1{font-size:26px;font-weight:800;letter-spacing:-.5px}
h2{font-size:18px;font-weight:800}
h3{font-size:16px;font-weight:700}
.muted{color:#66656A}
.card{background:#fff;border-radius:24px;padding:16px;box-shadow:0 8px 28px #8A6D1F1A}
.figure{background:linear-gradient(135deg,#FFF2B2,#FFFDF8);padding:20px}
.code,.serial{font-family:ui-monospace,Menlo,Consolas,monospace}
.code{font-size:min(8.5vw,56px);font-weight:800;line-height:1.4;user-select:all}
.pill{display:inline-flex;align-items:center;gap:6px;padding:4px 10px;border-radius:99px;font-size:12px;font-weight:700;color:#58575C;background:#F0EFEC}
.pill::before{content:"";flex:none;width:7px;height:7px;border-radius:50%;background:currentColor}
.running{color:#17692F;background:#E3F6E8}
.hibernating{color:#1B55AE;background:#E5EEFC}
.faulty{color:#B3231A;background:#FDE8E6}
.note{padding:12px;border-radius:16px;background:#FFF6D6}
.note,.ids{grid-column:1/-1}
.note.faulty{background:#FDE8E6;font-weight:600}
form{display:grid;grid-template-columns:minmax(0,1fr) auto;gap:4px 8px}
label{grid-column:1/-1;font-size:12px;font-weight:600}
input,button,.button{min-height:44px;padding:0 16px;border-radius:16px;font:inherit;color:inherit}
input{border:1px solid #8F8A7C;background:#fff;font-size:16px}
button,.button{display:inline-flex;align-items:center;border:0;background:#FFD500;font-weight:700;text-decoration:none;cursor:pointer}
.button{flex:none;background:#fff;border:1px solid #EFE8D6}
button:active,.button:active{opacity:.78;transform:scale(.98)}
ul{list-style:none;padding:0;display:grid;gap:12px;grid-template-columns:repeat(auto-fill,minmax(min(100%,400px),1fr))}
li{display:grid;grid-template-columns:minmax(0,1fr) auto;gap:8px;align-content:start}
.facts{display:grid;gap:6px;justify-items:start;align-content:start}
.serial{font-weight:600;user-select:all}
.rate{font-size:20px;font-weight:800}
svg{width:116px;height:116px;shape-rendering:crispEdges}
`;
